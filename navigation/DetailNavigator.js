import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { NAVIGATORS, ROUTES } from '../constants/routes';
import CodeExportScreen from '../screens/CodeExportScreen';
import CreditsScreen from '../screens/CreditsScreen';
import HelpScreen from '../screens/HelpScreen';
import ImportReviewScreen from '../screens/ImportReviewScreen';
import InsightsScreen from '../screens/InsightsScreen';
import PackScreen from '../screens/PackScreen';
import PdfBuilderScreen from '../screens/PdfBuilderScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import SignInScreen from '../screens/SignInScreen';
import WidgetsScreen from '../screens/WidgetsScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

export default function DetailNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name={NAVIGATORS.tabs} component={TabNavigator} />
      <Stack.Screen name={ROUTES.pack} component={PackScreen} />
      <Stack.Screen name={ROUTES.insights} component={InsightsScreen} />
      <Stack.Screen name={ROUTES.codeExport} component={CodeExportScreen} />
      <Stack.Screen name={ROUTES.pdfBuilder} component={PdfBuilderScreen} />
      <Stack.Screen name={ROUTES.importReview} component={ImportReviewScreen} />
      <Stack.Screen name={ROUTES.signIn} component={SignInScreen} />
      <Stack.Screen name={ROUTES.help} component={HelpScreen} />
      <Stack.Screen name={ROUTES.widgets} component={WidgetsScreen} />
      <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
      <Stack.Screen name={ROUTES.credits} component={CreditsScreen} />
    </Stack.Navigator>
  );
}
