// The router's web views hide a screen with `display: none`, which throws its layout away, and
// leave visited tabs drawn and within the keyboard's reach. These keep each screen in a layer.
import { useDeferredValue, useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from '@/components/ui/TabBar';
import { useTabAhead } from '@/lib/frontScreen.web';
import type { StackLayout, TabsLayout } from './layouts';

export const stackLayout: StackLayout = (props) => <StackLayers {...props} />;
export const tabsLayout: TabsLayout = (props) => <TabLayers {...props} />;

function StackLayers({ state, descriptors }: Parameters<StackLayout>[0]) {
  const front = useTabAhead((ahead) => (ahead ? 0 : state.index));
  useEffect(() => () => useTabAhead.setState(null), [state]);
  const screens = state.routes.map(({ key }) => ({ key, screen: descriptors[key]?.render() }));
  return (
    <Layers
      screens={screens}
      front={state.routes[front]?.key}
      routed={state.routes[state.index]?.key}
    />
  );
}

function TabLayers({ state, descriptors, navigation }: Parameters<TabsLayout>[0]) {
  const front = useTabAhead(
    (ahead) => state.routes.find(({ name }) => name === ahead) ?? state.routes[state.index],
  );
  const marked = useDeferredValue(front?.name);
  const [visited, setVisited] = useState<string[]>([]);
  const added = [front?.key ?? [], state.preloadedRouteKeys]
    .flat()
    .filter((key) => !visited.includes(key));
  if (added.length > 0) setVisited([...new Set([...visited, ...added])]);
  const screens = visited.map((key) => ({ key, screen: descriptors[key]?.render() }));
  return (
    <>
      <Layers screens={screens} front={front?.key} />
      <TabBar current={marked} onChoose={navigation.navigate} />
    </>
  );
}

interface LayersProps {
  screens: { key: string; screen: ReactNode }[];
  front: string | undefined;
  /** The router's own front screen, which is left as it is until the router closes it. */
  routed?: string;
}

function Layers({ screens, front, routed }: LayersProps) {
  return (
    <View style={styles.layers}>
      {screens.map(({ key, screen }) => (
        <div
          key={key}
          aria-hidden={key !== front}
          style={key === front ? IN_FRONT : key === routed ? LAYER : COVERED}
        >
          {screen}
        </div>
      ))}
    </View>
  );
}

const LAYER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
const IN_FRONT: CSSProperties = { ...LAYER, zIndex: 1 };
const COVERED: CSSProperties = { ...LAYER, contentVisibility: 'hidden' };

const styles = StyleSheet.create({ layers: { flex: 1 } });
