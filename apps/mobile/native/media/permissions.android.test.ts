import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { PermissionsAndroid, Platform } from 'react-native';
import '../../../../test/app/nativeModuleMocks';
import { requestPermission } from './permissions';

it('does not request a permission that is granted', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

  await requestPermission('microphone');

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [30, []],
  [31, [['android.permission.BLUETOOTH_CONNECT']]],
  [33, [['android.permission.BLUETOOTH_CONNECT'], ['android.permission.POST_NOTIFICATIONS']]],
])(
  'requests the call permissions of API level %i with the microphone',
  async (apiLevel, expectedRequests) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });

    await requestPermission('microphone');

    expect(PermissionsAndroid.request.mock.calls).toEqual(expectedRequests);
  },
);
