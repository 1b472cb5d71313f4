import appStatus from "./appStatus.json";
import calculationHelp from "./calculationHelp.json";
import chart from "./chart.json";
import common from "./common.json";
import elementEditor from "./elementEditor.json";
import exportScreen from "./export.json";
import legal from "./legal.json";
import liveTimer from "./liveTimer.json";
import operations from "./operations.json";
import paywall from "./paywall.json";
import readings from "./readings.json";
import report from "./report.json";
import results from "./results.json";
import settings from "./settings.json";
import studyEditor from "./studyEditor.json";
import studyList from "./studyList.json";
import timer from "./timer.json";
import videoTimer from "./videoTimer.json";

export const fr = {
  appStatus,
  calculationHelp,
  chart,
  common,
  elementEditor,
  export: exportScreen,
  legal,
  liveTimer,
  operations,
  paywall,
  readings,
  report,
  results,
  settings,
  studyEditor,
  studyList,
  timer,
  videoTimer,
};
