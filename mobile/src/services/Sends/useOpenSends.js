import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../../constants/routes';
import { filterReplaced } from '../../features/Sends/sendFilterSlice';

/**
 * For a tab that shows a count: opens the sends behind it, from the top, with no other filter.
 * @returns {(filter: { status: string, period: import('../../features/Calendar/periods').Period | null }) => void}
 */
export function useOpenSends() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return ({ status, period }) => {
    dispatch(filterReplaced({ status, period }));
    navigation.navigate(ROUTES.Sends);
  };
}
