// Pins what the web twins need of expo-router's undocumented `Navigator`.
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Text, View } from 'react-native';
import {
  BareNavigator,
  CurrentRoute,
  useRoutes,
} from '@/components/shell/web/BareNavigator';
import { tap } from './support/actions';

function EveryRoute() {
  const { state, descriptors, navigation } = useRoutes();
  return state.routes.map(({ key, name }, index) => (
    <View key={key}>
      <Text
        role="tab"
        aria-selected={index === state.index}
        onPress={() => navigation.navigate(name)}
      >
        {descriptors[key].render()}
      </Text>
    </View>
  ));
}

function open(Layout) {
  const context = getMockContext({
    _layout: Layout,
    index: () => <Text>Home</Text>,
    other: () => <Text>Other</Text>,
  });
  render(<ExpoRoot context={context} location="/" />);
}

const current = () => screen.getByRole('tab', { selected: true });

test('a stack keeps a covered route, and drops one that is left', async () => {
  open(() => (
    <BareNavigator routes={[{ name: 'index' }]}>
      <EveryRoute />
    </BareNavigator>
  ));
  await act(async () => router.push('/other'));
  expect(current()).toHaveTextContent('Other');
  expect(screen.getByText('Home')).toBeOnTheScreen();
  await act(async () => router.back());
  expect(screen.queryByText('Other')).toBeNull();
});

test('tabs are all there at once, and change by name', async () => {
  open(() => (
    <BareNavigator tabs routes={[{ name: 'index' }, { name: 'other' }]}>
      <EveryRoute />
    </BareNavigator>
  ));
  expect(current()).toHaveTextContent('Home');
  await tap('Other', 'tab');
  expect(current()).toHaveTextContent('Other');
});

test('a route that is not allowed gives way to the first that is', async () => {
  const routes = [{ name: 'index', allowed: false }, { name: 'other' }];
  open(() => (
    <BareNavigator routes={routes}>
      <CurrentRoute />
    </BareNavigator>
  ));
  await screen.findByText('Other');
  expect(screen.queryByText('Home')).toBeNull();
});
