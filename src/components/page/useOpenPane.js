import { useNavigation } from '@react-navigation/native';

/** Returns the function that closes the screens above the tabs and shows one pane of a tab. */
export function useOpenPane() {
  const navigation = useNavigation();
  return function openPane(tabName, pane) {
    navigation.navigate('Tabs', { screen: tabName, params: { pane } }, { pop: true });
  };
}
