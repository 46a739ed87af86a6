import { memo } from 'react';
import { Platform, View } from 'react-native';
import { fitting, radius, size, themed } from '../../styles';
import { SyncLine } from '../components/sync/SyncLine';
import { Icon } from '../components/common/Icon';
import { Row } from '../components/common/Stack';
import { Tappable } from '../components/common/Tappable';
import { Text } from '../components/common/Text';
import { focus } from '../services/input/focus';

const ICONS = {
  Today: 'today',
  Calendar: 'calendar',
  Routines: 'list',
  Shelf: 'flask',
  Settings: 'settings',
};
const FITTED = fitting('caption', 4);

// In a browser the bar comes first in the document, so that the Tab key needn't cross a long list.
export const PLACEMENT = Platform.select({
  web: { position: 'top', style: { order: 1 } },
  default: { position: 'bottom' },
});

const Tab = memo(function Tab({ route: { key, name, params }, isActive, navigation }) {
  const tone = isActive ? 'accentText' : 'muted';

  function press() {
    // The event takes a list that is already on show to its top.
    if (isActive) navigation.emit({ type: 'tabPress', target: key });
    else navigation.navigate(name, params);
  }

  return (
    <Tappable
      role="tab"
      label={name}
      aria-selected={isActive}
      onPress={press}
      style={useStyles().tab}
    >
      <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} scale="lg" tone={tone} />
      <Text variant={isActive ? 'badge' : 'caption'} tone={tone} {...FITTED}>
        {name}
      </Text>
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.ground}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <SyncLine />
        <Row role="tablist" gap="none" {...focus.arrowKeys()} style={styles.tabs}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              route={route}
              isActive={index === state.index}
              navigation={navigation}
            />
          ))}
        </Row>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  ground: { backgroundColor: colors.page[1], ...PLACEMENT.style },
  bar: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
    boxShadow: colors.highShadow,
  },
  tabs: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center' },
}));
