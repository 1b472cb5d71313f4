appId: app.centimin
name: A live session keeps its readings after a kill
---
- runFlow: steps/createStudy.yaml
- runFlow: steps/timeTwoCycles.yaml
- stopApp
- launchApp
- tapOn: .*Resume.*
- assertVisible: Cycle 3
