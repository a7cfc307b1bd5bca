import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const KOTLIN_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent.setDataAndType(null, null).setAction(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android passes the original intent again when it recreates the activity or relaunches it from
 * Recents, which would import a shared file a second time.
 */
const withoutIntentRedelivery: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /override fun onCreate\(/,
      offset: 1,
      tag: 'without-intent-redelivery',
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutIntentRedelivery;
