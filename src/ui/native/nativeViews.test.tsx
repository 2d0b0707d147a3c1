import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '@ui/shared/context/ServicesContext';
import { i18n } from '@ui/shared/i18n';
import { I18nextProvider } from 'react-i18next';

import { createTestDevice } from '../../../test/app/testDevice';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { GoogleMapView } from './GoogleMapView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { NativeRemoteImage } from './NativeRemoteImage';
import { nativeViews } from './nativeViews';

jest.mock('@invertase/react-native-apple-authentication', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-config', () => ({ GOOGLE_MAPS_API_KEY: '' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('../shared/components/Sheet', () => ({ Sheet: 'Sheet' }));

describe('the date pickers', () => {
  const PICKED_DATE = new Date(2027, 5, 1);

  function renderPicker(Picker) {
    const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
    render(
      <ServicesContext value={{ ...createTestDevice(), errorReporter: { reportError: jest.fn() } }}>
        <I18nextProvider i18n={i18n}>
          <Picker isOpen mode="date" title="Date" initialValue={new Date(0)} {...handlers} />
        </I18nextProvider>
      </ServicesContext>,
    );
    return { ...handlers, dialog: DateTimePickerAndroid.open.mock.lastCall?.[0] };
  }

  it('confirm the value on Done on iOS', () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);

    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it("confirm the value of Android's dialog", () => {
    const { dialog, onConfirm } = renderPicker(AndroidDateTimePicker);

    dialog.onValueChange({}, PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it.each(['onDismiss', 'onError'])("close after %s of Android's dialog", callbackName => {
    const { dialog, onClose } = renderPicker(AndroidDateTimePicker);

    dialog[callbackName]();

    expect(onClose).toHaveBeenCalled();
  });
});

describe('the map', () => {
  const POSITION = { lat: 45.5, lon: -122.6 };
  const coordinate = { latitude: 45.5, longitude: -122.6 };

  function renderMap() {
    const onPosition = jest.fn();
    const marker = { id: 'pin', position: { lat: 0, lon: 0 }, onDragEnd: onPosition };
    render(
      <GoogleMapView
        region={{ ...POSITION, latDelta: 1, lonDelta: 1 }}
        markers={[marker]}
        onPress={onPosition}
      />,
      {
        createNodeMock: () => ({ animateToRegion: jest.fn() }),
      },
    );
    fireEvent(screen.root, 'mapReady');
    return onPosition;
  }

  it('is absent without an API key', () => {
    expect(nativeViews.MapView).toBeUndefined();
  });

  it.each([
    ['press', 'MapView'],
    ['poiClick', 'MapView'],
    ['dragEnd', 'Marker'],
  ])('maps the coordinate of a %s event', (eventName, viewType) => {
    const onPosition = renderMap();

    fireEvent(screen.UNSAFE_getByType(viewType), eventName, { nativeEvent: { coordinate } });

    expect(onPosition).toHaveBeenCalledWith(POSITION);
  });

  it('ignores a press on a marker', () => {
    const onPosition = renderMap();

    fireEvent(screen.root, 'press', { nativeEvent: { coordinate, action: 'marker-press' } });

    expect(onPosition).not.toHaveBeenCalled();
  });
});

it('passes the Authorization header of an image in an array source', () => {
  render(<NativeRemoteImage uri="/media/1" authorization="Bearer token" />);

  expect(screen.root.props.source).toEqual([
    { uri: '/media/1', headers: { Authorization: 'Bearer token' } },
  ]);
});
