import { useNavigation } from '@react-navigation/native';
import { useToast } from './usePhone';

/** Confirms a saved form and closes it, unless the user has already left it. */
export function useFinishForm() {
  const navigation = useNavigation();
  const toast = useToast();
  return confirmation => {
    toast(confirmation);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
