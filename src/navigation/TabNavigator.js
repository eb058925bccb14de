import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/common/Icon';
import { useColumnMargin } from '../hooks/useColumnMargin';
import { useColors } from '../theme/themedStyles';
import { HEADER_OPTIONS } from './navigationTheme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;
const LABEL_STYLE = { fontSize: 11, lineHeight: 14, fontWeight: '700' };

/** Each tab's component also receives `screenProps`. */
const TabNavigator = ({ tabs, hasHeader = false, screenProps }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const columnMargin = useColumnMargin();

  const screenOptions = {
    ...HEADER_OPTIONS,
    headerShown: hasHeader,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: LABEL_STYLE,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingHorizontal: columnMargin,
    },
  };
  const bandOptions = {
    headerStyle: { backgroundColor: colors.band },
    headerTintColor: colors.onBand,
    headerShadowVisible: false,
  };

  const createOptions = ({ titleKey, icon, hasBand }) => ({
    title: t(titleKey),
    tabBarAccessibilityLabel: t(titleKey),
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
    ),
    ...(hasBand && bandOptions),
  });

  return (
    <Tab.Navigator screenOptions={screenOptions} backBehavior={hasHeader ? 'firstRoute' : 'none'}>
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name} options={createOptions(tab)}>
          {(routeProps) => <tab.component {...routeProps} {...screenProps} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
