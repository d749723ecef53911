import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes the header's button, Android's back button and iOS's swipe go one step back. */
export function useStepBack(hasEarlierStep: boolean, onStepBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasEarlierStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onStepBack();
    else navigation.dispatch(action);
  });
}
