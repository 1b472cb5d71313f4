import { checkAutolinking } from "./release/checkAutolinking";
import { checkBundles } from "./release/checkBundles";
import { checkNativeProjects } from "./release/checkNativeProjects";

checkAutolinking();
checkNativeProjects();
checkBundles();
