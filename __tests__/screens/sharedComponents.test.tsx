import { KEYBOARD_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions, Keyboard, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppTextInput } from '../../src/components/Input/AppTextInput';
import { FieldError } from '../../src/components/Input/FieldError';
import { SwitchRow } from '../../src/components/Input/SwitchRow';
import { Sheet } from '../../src/components/Sheet/Sheet';
import { SheetHost } from '../../src/components/Sheet/SheetHost';
import { registerCleanup } from '../support/cleanup';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <NavigationContainer>
        <SheetHost>{children}</SheetHost>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}

function renderComponent(element) {
  render(element, { wrapper: Providers });
}

function buildSheet({ title = 'Edit team', ...props } = {}) {
  return <Sheet key={title} title={title} onClose={jest.fn()} {...props} />;
}

function spyOnMethod(object, methodName) {
  const spy = jest.spyOn(object, methodName);
  registerCleanup(() => spy.mockRestore());
  return spy;
}

function pressClose() {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
}

function isScreenHiddenFromTalkBack() {
  const props = { collapsable: false, importantForAccessibility: 'no-hide-descendants' };
  return screen.UNSAFE_queryAllByProps(props).length > 0;
}

describe('a sheet', () => {
  test('asks before it discards unsaved changes', () => {
    const onClose = jest.fn();
    renderComponent(buildSheet({ hasUnsavedChanges: true, onClose }));

    pressClose();

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('starts with fresh state when it replaces another sheet', () => {
    renderComponent(buildSheet({ title: 'Edit team', hasUnsavedChanges: true }));
    pressClose();

    screen.rerender(buildSheet({ title: 'Edit player', hasUnsavedChanges: true }));

    expect(screen.getByRole('heading', { name: 'Edit player' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test("closes on Android's back button, which then does not reach the navigator", () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    registerCleanup(() => platform.restore());
    const listenerSpy = spyOnMethod(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderComponent(buildSheet({ onClose }));
    const [, handleBack] = listenerSpy.mock.lastCall;

    const isConsumed = handleBack();

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("closes on VoiceOver's escape gesture", () => {
    const onClose = jest.fn();
    renderComponent(buildSheet({ onClose }));

    fireEvent(screen.getByRole('heading'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('hides the screen from TalkBack only while it is open', () => {
    renderComponent(buildSheet());
    expect(isScreenHiddenFromTalkBack()).toBe(true);

    screen.rerender(<></>);

    expect(isScreenHiddenFromTalkBack()).toBe(false);
  });

  test('dismisses the keyboard before its own input mounts', () => {
    const events = [];
    spyOnMethod(Keyboard, 'dismiss').mockImplementation(() => {
      events.push('dismiss');
    });
    const recordMount = () => {
      events.push('mount');
    };

    renderComponent(buildSheet({ children: <AppTextInput ref={recordMount} autoFocus /> }));

    expect(events).toEqual(['dismiss', 'mount']);
  });

  test('avoids a keyboard that was open before its input got the focus', () => {
    const screenY = Dimensions.get('screen').height - 300;
    spyOnMethod(Keyboard, 'isVisible').mockReturnValue(true);
    spyOnMethod(Keyboard, 'metrics').mockReturnValue({ screenY });
    let keyboardState;
    function NameInput() {
      keyboardState = useBottomSheetInternal().animatedKeyboardState;
      return <AppTextInput aria-label="Name" />;
    }
    renderComponent(buildSheet({ children: <NameInput /> }));

    fireEvent(screen.getByLabelText('Name'), 'focus', { nativeEvent: { target: 1 } });

    expect(keyboardState.get()).toMatchObject({ status: KEYBOARD_STATUS.SHOWN, height: 300 });
  });
});

test("a press on a switch's title toggles it", () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow title="Auction sounds" value onChange={onChange} />);

  fireEvent.press(screen.getByText('Auction sounds'));

  expect(onChange).toHaveBeenCalledWith(false);
});

test("a field's error is announced to screen readers", () => {
  renderComponent(<FieldError message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
