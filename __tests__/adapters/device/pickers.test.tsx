import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deviceContacts } from '@/adapters/device/contacts';
import { DeviceDatePicker } from '@/adapters/device/DeviceDatePicker';
import { deviceImages } from '@/adapters/device/images';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

afterEach(() => jest.resetAllMocks());

describe('contacts', () => {
  function pickContact(getDetails) {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    Contact.presentPicker.mockResolvedValue({ getDetails });
    return deviceContacts.pickContact();
  }

  test('a denied permission does not open the picker', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await deviceContacts.pickContact()).toEqual({ status: 'denied' });
    expect(Contact.presentPicker).not.toHaveBeenCalled();
  });

  test('a contact gives its first email, phone and address', async () => {
    const result = await pickContact(async () => ({
      fullName: 'Sample Contact',
      company: '',
      emails: [{ address: 'first@example.com' }, { address: 'second@example.com' }],
      phones: [],
      addresses: [{ street: '27 Mill Street', city: 'Columbus', region: 'OH', postcode: '43215' }],
    }));
    expect(result.contact).toEqual({
      name: 'Sample Contact',
      company: null,
      email: 'first@example.com',
      phone: null,
      address: '27 Mill Street\nColumbus OH 43215',
    });
  });

  test('a contact outside limited access is unreadable', async () => {
    expect(await pickContact(() => Promise.reject(new Error('not found')))).toEqual({ status: 'unreadable' });
  });
});

describe('images', () => {
  /** Picks an image that decodes to `size`. The saved file holds its format and the requested size as JSON. */
  async function pickImage(size) {
    const createImage = (imageSize) => ({
      ...imageSize,
      async saveAsync({ format }) {
        const file = new File(Paths.cache, 'converted');
        file.write(JSON.stringify({ format, ...imageSize }));
        return { uri: file.uri };
      },
    });
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: async () => createImage(size),
      resize: (newSize) => ({ renderAsync: async () => createImage(newSize) }),
    });
    return JSON.parse(atob((await deviceImages.pickImage()).pngBase64));
  }

  test('a small image becomes a PNG of the same size', async () => {
    expect(await pickImage({ width: 300, height: 200 })).toEqual({ format: 'png', width: 300, height: 200 });
  });

  test('a tall photo is limited by its height', async () => {
    expect(await pickImage({ width: 3024, height: 4032 })).toEqual({ format: 'png', height: 1000 });
  });

  test('a cancelled pick is not an error', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceImages.pickImage()).toEqual({ status: 'cancelled' });
  });

  test('a file that cannot be decoded is unreadable', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///broken.png' }] });
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('decode failed')) });
    expect(await deviceImages.pickImage()).toEqual({ status: 'unreadable' });
  });
});

describe('date picker', () => {
  const createPicker = (onSelect) => (
    <DeviceDatePicker
      value="2027-03-15"
      language="en"
      accessibilityLabel="Due"
      onSelect={onSelect}
      onDismiss={() => {}}
    />
  );
  const getNativeProps = () => screen.UNSAFE_getByType(DateTimePicker).props;

  test('a selection is reported as its local calendar date', () => {
    const onSelect = jest.fn();
    render(createPicker(onSelect));
    getNativeProps().onValueChange({}, new Date(2027, 2, 31, 23, 30));
    expect(onSelect).toHaveBeenCalledWith('2027-03-31');
  });

  test("a render with new callbacks does not reopen Android's dialog", () => {
    render(createPicker(jest.fn()));
    const { onValueChange, onDismiss } = getNativeProps();
    screen.rerender(createPicker(jest.fn()));
    expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
  });
});
