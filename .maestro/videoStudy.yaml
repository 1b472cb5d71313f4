appId: app.centimin
name: Two marks 5 s apart give a standard time of 5.75 s
---
- addMedia:
    - ../dev/videos/line3-vamp.mp4
- runFlow: steps/createStudy.yaml
- tapOn: Video timer
- tapOn: Pick video
# The newest item of the system's picker.
- tapOn:
    text: Video( taken on|,) .*
    index: 0
- tapOn: Mark
- tapOn: Forward 5 seconds
- tapOn: Mark
- tapOn: Finish
- assertVisible: .*Standard 5\.75 s
