import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** For what starts outside any screen, such as a share. */
export const rootNavigation = createNavigationContainerRef<StackRoutes>();
