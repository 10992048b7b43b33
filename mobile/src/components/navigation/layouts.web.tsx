// The router's web views hide a screen with `display: none`, which throws its layout away, and
// leave visited tabs within the keyboard's reach. These keep each screen in a layer of its own.
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from '@/components/ui/TabBar';
import { useDiaryAhead } from '@/lib/frontScreen.web';
import { Layer } from './Layer.web';
import type { StackLayoutProps, TabsLayoutProps } from './layoutProps';
import { preloadScreens } from './preloadScreens.web';

/** Long enough for the picker to have been drawn. */
const PICKER_OPEN_MS = 50;

/** Any other screen may be a form that asks before it closes, and is then kept. */
const UNGUARDED = new Set(['food/search', 'food/serving']);

export function StackLayout({ state, descriptors }: StackLayoutProps) {
  useEffect(() => preloadScreens(), []);
  const ahead = useDiaryAhead();
  useLayoutEffect(() => {
    const above = state.routes.slice(1).map(({ name }) => name);
    const isPicking = above.at(-1) === 'food/serving' && above.every((name) => UNGUARDED.has(name));
    const drawDiary = () => useDiaryAhead.setState((stage) => stage ?? 'drawn');
    const timer = isPicking ? setTimeout(drawDiary, PICKER_OPEN_MS) : undefined;
    return () => {
      clearTimeout(timer);
      useDiaryAhead.setState(null);
    };
  }, [state]);

  const front = ahead === 'shown' ? 0 : state.index;
  return (
    <View style={styles.layers}>
      {state.routes.map(({ key }, index) => (
        <Layer
          key={key}
          inFront={index === front}
          drawn={index === state.index || (index === 0 && ahead !== null)}
          inert={index === 0 && state.index > 0 && ahead !== null}
        >
          {descriptors[key]?.render()}
        </Layer>
      ))}
    </View>
  );
}

export function TabsLayout({ state, descriptors, navigation }: TabsLayoutProps) {
  const front = useDiaryAhead((ahead) => (ahead ? 'diary' : state.routes[state.index]?.name));
  const [visited, setVisited] = useState([front]);
  if (!visited.includes(front)) setVisited([...visited, front]);
  return (
    <>
      <View style={styles.layers}>
        {state.routes
          .filter(({ name }) => visited.includes(name))
          .map(({ key, name }) => (
            <Layer key={key} inFront={name === front}>
              {descriptors[key]?.render()}
            </Layer>
          ))}
      </View>
      <TabBar current={front} onChoose={navigation.navigate} />
    </>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1 } });
