appId: app.centimin
---
- tapOn: Live timer
- tapOn: Start
- tapOn: End Align, cycle 1
- tapOn: End Stitch, cycle 1
- tapOn: End Align, cycle 2
- tapOn: End Stitch, cycle 2
