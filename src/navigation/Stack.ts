import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Screens draw the shared Header themselves. */
export const stackOptions = { headerShown: false };
