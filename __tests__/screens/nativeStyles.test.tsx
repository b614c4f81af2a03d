import 'react-native-css-interop/dist/runtime/components';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { ActionButton } from '../../src/components/Button/ActionButton';
import { AppText } from '../../src/components/Text/AppText';
import { colors } from '../../src/theme/tokens';
import { seedLiveRoom } from '../support/liveRoom';
import { renderAsBidder, renderAsHost } from '../support/liveScreen';
import { compileStyles } from '../support/native/compileStyles';
import { listScreenDefects } from '../support/native/screenAudit';
import { listSourceClassNames } from '../support/native/sourceClassNames';
import { openReport } from '../support/openReport';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { buildSoldLot } from '../support/reportFixtures';
import { openSetup } from '../support/setupScreen';
import { createTestServices } from '../support/testServices';

const styleData = compileStyles();

beforeAll(() => {
  injectData(styleData);
  // NativeWind reports with console.log that a changed class remounts a component.
  jest.spyOn(console, 'log').mockImplementation(console.warn);
});

async function openCreateForm() {
  await renderSignedInApp(await seedUser({ plan: 'pro' }));
  await pressButton('Create auction');
}

describe('classes', () => {
  test('every class in the source compiles to a native style without a warning', () => {
    const classNames = listSourceClassNames();

    const unsupportedNames = classNames.filter(
      name => !styleData.rules[name] || styleData.rules[name].warnings,
    );

    expect(classNames).toContain('font-display');
    expect(unsupportedNames).toEqual([]);
  });

  test('`style` overrides a class and keeps the other classes', () => {
    const style = { fontSize: 40 };

    render(<AppText variant="displayHuge" style={style} />);

    expect(screen.root).toHaveStyle({ fontSize: 40, fontFamily: 'BarlowCondensed-Bold' });
  });

  test("an important class overrides a component's own padding", () => {
    render(<ActionButton label="Sold" className="!px-3" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveStyle({ paddingLeft: 12, paddingRight: 12 });
  });

  test('a rotation class resolves to a transform', () => {
    render(<View className="-rotate-12" />);

    expect(screen.root.props.style.transform).toContainEqual({ rotate: '-12deg' });
  });

  test('a focused field gets the action border', async () => {
    await openCreateForm();
    const field = await screen.findByLabelText('Sport');

    fireEvent(field, 'focus', { nativeEvent: {} });

    expect(field).toHaveStyle({ borderColor: colors.action.toLowerCase() });
  });
});

const SCREEN_OPENERS = {
  'Sign-in': async () => {
    renderApp(createTestServices(await seedUser()));
    await screen.findByRole('button', { name: 'Continue with Apple' });
  },
  Home: async () => {
    await renderSignedInApp((await seedLiveRoom()).owner);
    await screen.findByRole('button', { name: /Office Premier League/ });
  },
  Join: async () => {
    const { code } = await seedAuction();
    await renderSignedInApp(await seedUser());
    await pressButton('Join with code');
    await fillField('Join code', code);
    await pressControl('radio', /Harbour Hawks/);
  },
  Create: async () => {
    await openCreateForm();
    await pressButton('More options');
    await pressButton('Save and add teams');
    await screen.findAllByRole('alert');
  },
  Setup: async () => {
    await openSetup();
    await pressControl('tab', /^Lots/);
    await screen.findByRole('button', { name: 'Reorder Arjun Mehta' });
  },
  "the bidder's Live": async () => {
    await renderAsBidder();
    await pressButton('Bid 100');
    await screen.findByRole('button', { name: 'Top bidder' });
  },
  "the host's Live": async () => {
    await renderAsHost();
    await pressButton('Bid 100 for Metro Mavericks');
    await screen.findByRole('button', { name: 'Sold · 100', disabled: false });
  },
  Report: async () => {
    await openReport('host', { lots: [buildSoldLot('team-1', 300)] });
    await pressButton(/^Harbour Hawks, spent/);
  },
};

test.each(Object.entries(SCREEN_OPENERS))(
  '%s screen has no layout or accessibility defect under the native runtime',
  async (_name, openScreen) => {
    await openScreen();

    expect(listScreenDefects()).toEqual([]);
  },
);
