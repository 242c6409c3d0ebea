import { createNavigationContainerRef } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';

export const navigationRef = createNavigationContainerRef();

export const openUpgrade = () => navigationRef.navigate(ROUTES.Upgrade);
