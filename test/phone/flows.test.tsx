import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { createGroup } from '@/data/actions/nodes';
import { getSettings } from '@/data/settings';
import { storePhoto } from '@/features/photos/storePhoto';
import { pickPhotos } from '@/platform/picker';
import { redirectSystemPath } from '@/platform/share/systemLink';
import { lightColors } from '@/ui/theme';

import { eventually, expectRows, launch, press, quit, row, see, seeNo, start, type } from './app';
import { addItem, withCollection } from './collection';
import { device } from './device';
import { CACHE, filesUnder, isIos, phone, systemEvents } from './phone';
import { networkState } from './standIns/system';

afterEach(quit);

async function addGroup(name) {
  await press('Add');
  await press('New group');
  await type('Name', name);
  await press('Create');
  await fireEvent.press(await row(name));
  await see('Nothing here yet. Add a group or item.');
}

async function storedConsent() {
  await quit();
  const { adConsent } = await withCollection(getSettings);
  await launch();
  return adConsent;
}

it('asks about ads once, and shows the banner after a refusal, but not offline', async () => {
  await start();
  await see('Nothing here yet. Add a group or item.');
  expect(await storedConsent()).toBe('denied');
  await see('Ad');
  expect(screen.queryByText('Allow personalized ads?')).toBeNull();

  phone.online = false;
  await act(() => systemEvents.emit('onNetworkStateChanged', networkState()));
  await seeNo('Ad');
});

it('stores no consent until it is given, and follows a later change', async () => {
  phone.trackingAnswer = 'undetermined';
  await launch();
  await see(isIos ? 'Nothing here yet. Add a group or item.' : 'Allow personalized ads?');
  expect(await storedConsent()).toBe('unknown');

  if (!isIos) await press('Ask not to track');
  await press('Settings');
  if (isIos) {
    await press(/Personalized ads/);
    expect(Linking.openSettings).toHaveBeenCalled();
    phone.tracking = 'granted';
    await act(() => systemEvents.emit('change', 'active'));
    await see('Allowed');
  } else {
    await press('Personalized ads', 'radio');
    await eventually(() => screen.getByRole('radio', { name: 'Personalized ads', checked: true }));
  }
  expect(await storedConsent()).toBe('granted');
});

it('saves an item with a camera photo into nested groups, and keeps it across a restart', async () => {
  await start();
  await addGroup('Travel');
  await addGroup('Kyoto');
  await press('Add');
  await press('New item');
  await type('Name', 'Tea house');
  phone.chosen = [await device.picture('scene.jpg')];
  await press('Add photo');
  await press('Camera');
  await eventually(() => screen.getByTestId('draft-photo'));
  await press('Save');
  await expectRows(['Tea house']);

  await quit();
  await launch();
  for (const name of ['Travel', 'Kyoto']) await fireEvent.press(await row(name));
  const [thumbnail] = (await row('Tea house')).queryAll(({ props }) => props.source);
  expect(await device.inspect(await device.read(thumbnail.props.source[0].uri))).toMatchObject({ size: [256, 192] });
  // The picker's copy of the original says where it was taken.
  expect(filesUnder(`${CACHE}/ImagePicker`)).toEqual([]);
});

it('finds an item by a part of its name, and highlights it in its group', async () => {
  await withCollection(async (store, rootId) => {
    const kitchen = await createGroup(store, { parentId: rootId, name: 'Kitchen' });
    for (const name of ['Kettle', 'Red Mug']) await addItem(store, kitchen.id, name);
  });
  await start();
  await press('Search');
  await type('Search', 'mug');
  await fireEvent.press(await eventually(() => screen.getByTestId('result')));
  expect((await row('Red Mug')).parent).toHaveStyle({ backgroundColor: lightColors.highlight });
  await expectRows(['Kettle', 'Red Mug']);
});

it('finds an item from an upside-down, darker photo', async () => {
  const scene = await device.picture('scene.jpg');
  await withCollection(async (store, rootId) => {
    await addItem(store, rootId, 'Stripes', { picture: await device.picture('other.jpg') });
    await addItem(store, rootId, 'Dots', { picture: scene });
  });
  await start();
  await press('Settings');
  await see(/^All photos are indexed/);
  await press('Back');

  phone.chosen = [
    { name: 'query.jpg', bytes: await requireOnHost('sharp')(scene.bytes).rotate(180).linear(0.6, 0).toBuffer() },
  ];
  await press('Search by photo');
  await press('Camera');
  const best = within(await eventually(() => screen.getAllByTestId('result')[0]));
  expect(best.getByText('Dots')).toBeOnTheScreen();
  expect(best.getByTestId('result-percent')).toHaveTextContent(/(8\d|9\d|100)%/);
});

it('stores a picked photo twice, as a search does whose scope changes meanwhile', async () => {
  phone.chosen = [await device.picture('scene.jpg')];
  const [picked] = (await pickPhotos('library', 1)).photos;
  await withCollection(async (store) => {
    for (const { file } of await Promise.all([storePhoto(store, picked), storePhoto(store, picked)])) {
      expect(await store.files.exists(file)).toBe(true);
    }
  });
});

it('opens an item’s map link, shares its photo, and shows the photo in full screen', async () => {
  const picture = await device.picture('scene.jpg');
  await withCollection((store, rootId) => addItem(store, rootId, 'Tea house', { picture, link: 'geo:0,0?q=Kyoto' }));
  await start();
  await fireEvent.press(await row('Tea house'));
  await press(/^Open geo:/, 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith(isIos ? 'maps:?q=Kyoto' : 'geo:0,0?q=Kyoto');

  await press('Share');
  if (isIos) {
    await eventually(() => expect(Share.share.mock.lastCall[0].url).toMatch(/^file:.*\.jpg$/));
    expect(await device.sharedText()).toContain('Tea house');
  } else {
    await press('Share the photo');
    await eventually(() => expect(phone.sharedFile.name).toMatch(/\.jpg$/));
  }

  await press('View photo 1 of 1 in full screen');
  await see('1 of 1');
  await press('Zoom in');
  await press('Close');
  await seeNo('1 of 1');
});

it('deletes a group after saying how much it holds, and undoes that', async () => {
  await withCollection(async (store, rootId) => {
    const shoes = await createGroup(store, { parentId: rootId, name: 'Shoes' });
    for (const name of ['A', 'B', 'C', 'D']) await addItem(store, shoes.id, name);
  });
  await start();
  await press('More for Shoes');
  await press('Delete');
  await see(/This deletes .*4 items/);
  await press('Delete');
  await expectRows([]);
  await press('Undo');
  await expectRows(['Shoes']);
});

it('speaks the phone’s language, and another when told to', async () => {
  phone.language = 'ja';
  await launch();
  if (!isIos) await press('トラッキングしないように要求');
  await press('設定');
  for (const label of ['広告のプライバシー', '最近削除した項目', '厳密']) await see(label);
  await press('English', 'radio');
  await see('Ad privacy');
});

it('explains a denied camera, keeps the library, and uses the camera once it is allowed', async () => {
  phone.camera = 'denied';
  phone.chosen = [await device.picture('scene.jpg')];
  await start();
  await press('Add');
  await press('New item');
  await press('Add photo');
  await press('Camera');
  await press('Open Settings');
  await eventually(() => expect(Linking.openSettings).toHaveBeenCalled());

  for (const [index, source] of ['Library', 'Camera'].entries()) {
    await press('Add photo');
    await press(source);
    await eventually(() => expect(screen.getAllByTestId('draft-photo')).toHaveLength(index + 1));
    phone.camera = 'granted';
  }
});

it('opens one filled-in editor for the share that started the app', async () => {
  await device.shareIn({ link: 'https://example.com/tea', title: 'Tea house' });
  expect(redirectSystemPath({ path: 'favorites://expo-sharing', initial: false })).toBeNull();
  await launch(redirectSystemPath({ path: 'favorites://expo-sharing', initial: true }));
  if (!isIos) await press('Ask not to track');
  await eventually(() => screen.getByDisplayValue('https://example.com/tea'));
  await press('Save');
  await expectRows(['Tea house']);
});

it('says that the disk is full, and keeps what was typed', async () => {
  await start();
  await press('Add');
  await press('New item');
  await type('Name', 'Teapot');
  phone.diskFull = true;
  await press('Save');
  await see(/not enough storage space/);
  phone.diskFull = false;
  await press('Save');
  await expectRows(['Teapot']);
});

if (!isIos) {
  it('gives the camera’s photo to its draft after Android killed the app', async () => {
    await start();
    await press('Add');
    await press('New item');
    await type('Name', 'Teapot');
    await press('Add photo');
    await press('Camera');
    await eventually(() => expect(filesUnder(CACHE)).toContain('note.json'));
    await quit();

    phone.pendingPhotos = [await device.picture('scene.jpg')];
    await launch();
    await eventually(() => screen.getByTestId('draft-photo'));
    expect(screen.getByDisplayValue('Teapot')).toBeOnTheScreen();
  });
}
