appId: app.centimin
name: A PDF report reaches the share sheet
---
- runFlow: steps/createStudy.yaml
- runFlow: steps/timeTwoCycles.yaml
- tapOn: Finish
- tapOn: Export
- tapOn: Create and share
- assertVisible: .*(Copy|Print|Sharing 1 file).*
