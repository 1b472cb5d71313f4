# From a fresh install to an operation with two elements.
appId: app.centimin
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn: New study
- inputText: Upper stitching
- tapOn: Save and add operations
- tapOn: Add operation
- inputText: Stitch vamp
- pressKey: Enter
- inputText: Align
- pressKey: Enter
- inputText: Stitch
- pressKey: Enter
- hideKeyboard
