// Each native library's own mock, as its documentation describes.
require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList 2.0.2's own jestSetup refers to an export that the package lacks. This is its layout half.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const windowLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ ...windowLayout, height: 40 }),
  };
});
