import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { createGroup } from '@/data/actions/nodes';
import { getSettings } from '@/data/settings';
import { redirectSystemPath } from '@/platform/share/systemLink';
import { lightColors } from '@/ui/theme';

import { eventually, expectRows, launch, press, quit, row, see, seeNo, start, type } from './app';
import { addItem, withCollection } from './collection';
import { device } from './device';
import { CACHE, filesUnder, isIos, phone, systemEvents } from './phone';
import { networkState } from './standIns/system';

afterEach(quit);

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
