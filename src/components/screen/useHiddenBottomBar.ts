import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Works in a tab's screen and in the screens of a stack directly inside a tab. */
export function useHiddenBottomBar(isHidden: boolean): void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();

  useLayoutEffect(() => {
    if (!isHidden) return;
    const tabNavigation =
      navigation.getState().type === 'tab' ? navigation : navigation.getParent();
    tabNavigation?.setOptions({ tabBarStyle: { display: 'none' } });
    return () => tabNavigation?.setOptions({ tabBarStyle: undefined });
  }, [isHidden, navigation]);
}
