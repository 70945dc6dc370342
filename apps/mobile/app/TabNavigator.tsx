import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable, type IconName } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { t, type MessageKey } from '@/lib/i18n';
import type { TabParamList } from '@/lib/navigation';
import { colors, radii, spacing } from '@/lib/theme';
import { HomeScreen } from './guest/HomeScreen';
import { MyMeetingsScreen } from './host/MyMeetingsScreen';
import { RecordingsScreen } from './host/RecordingsScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

function buildTabOptions(titleKey: MessageKey, icon: IconName): BottomTabNavigationOptions {
  return {
    title: t(titleKey),
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'onPrimary' : 'onDeep'} />
    ),
  };
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <Row
      role="tablist"
      justify="center"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.small) }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={focused}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <View style={[styles.indicator, { backgroundColor: focused ? colors.primary : colors.deep }]}>
              {tabBarIcon?.({ focused, size: 20, color: colors.onPrimary })}
            </View>
            <AppText
              variant="badge"
              color={focused ? 'onPrimary' : 'onDeep'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** A guest has Home alone, without a tab bar. */
export function TabNavigator(): ReactElement {
  const user = useUser();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => user && <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} options={buildTabOptions('home.tab', 'home')} />
      {user && (
        <Tabs.Group>
          <Tabs.Screen
            name="MyMeetings"
            component={MyMeetingsScreen}
            options={buildTabOptions('meetings.tab', 'calendar')}
          />
          <Tabs.Screen
            name="Recordings"
            component={RecordingsScreen}
            options={buildTabOptions('recordings.title', 'film')}
          />
        </Tabs.Group>
      )}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 10, backgroundColor: colors.deep },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 3 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
