import { type ConfigPlugin, withXcodeProject } from "expo/config-plugins";

/** Sets the Xcode project's language, from which the app and the widget get `CFBundleDevelopmentRegion`. */
const withDevelopmentRegion: ConfigPlugin<{ language: string }> = (config, { language }) =>
  withXcodeProject(config, (xcodeConfig) => {
    xcodeConfig.modResults.getFirstProject().firstProject.developmentRegion = language;
    xcodeConfig.modResults.addKnownRegion(language);
    return xcodeConfig;
  });

export default withDevelopmentRegion;
