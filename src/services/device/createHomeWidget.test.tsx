import { loadHomeWidgetModule } from '@/modules/home-widget/loadHomeWidgetModule';

import { createHomeWidget } from './createHomeWidget';

jest.mock('@/modules/home-widget/loadHomeWidgetModule');

const setSnapshot = jest.fn();

beforeEach(() => loadHomeWidgetModule.mockReturnValue({ setSnapshot }));

test('hands the snapshot to the native module as JSON', async () => {
  await createHomeWidget().setSnapshot({ frames: [] });

  expect(setSnapshot).toHaveBeenLastCalledWith('{"frames":[]}');
});

test('clears the snapshot with null', async () => {
  await createHomeWidget().clearSnapshot();

  expect(setSnapshot).toHaveBeenLastCalledWith(null);
});
