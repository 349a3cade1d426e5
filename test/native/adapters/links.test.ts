import {Linking, Share} from 'react-native';
import {linkService} from '../../../src/native/links';

test.each([true, false])('canOpenUrl forwards the result %p', async result => {
  Linking.canOpenURL.mockResolvedValue(result);
  expect(await linkService.canOpenUrl('baidumap://map')).toBe(result);
});

test('canOpenUrl is false when iOS rejects an undeclared scheme', async () => {
  Linking.canOpenURL.mockRejectedValue(new Error('Unable to open URL'));
  expect(await linkService.canOpenUrl('undeclared://map')).toBe(false);
});

test('openUrl is true when an app opens', async () => {
  Linking.openURL.mockResolvedValue(true);
  expect(await linkService.openUrl('tel:12123')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:12123');
});

test('openUrl is false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  expect(await linkService.openUrl('qqmap://map')).toBe(false);
});

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});
  await linkService.shareText('车管所');
  expect(Share.share).toHaveBeenCalledWith({message: '车管所'});
});

test('shareText resolves when the share sheet fails to open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await expect(linkService.shareText('车管所')).resolves.toBeUndefined();
});
