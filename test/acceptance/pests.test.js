import { act, renderHook } from '@testing-library/react-native';
import { useController, useForm } from 'react-hook-form';
import { PEST_ENTRY_RULES } from '../../src/core/pestEntries';
import { buildPestEntry, buildReading } from '../support/factories';
import {
  POINT,
  renderPestEntrySheet,
  renderPointDetail,
} from '../support/pointScreens';
import { enterText, pressButton, pressElement } from '../support/renderApp';

// The sheet has no button for level 5, so this submits it to the sheet's rules directly.
test('acceptance check 11: the form rejects a pest with level 5', async () => {
  const onSubmit = jest.fn();
  const { result } = renderHook(() => {
    const form = useForm({
      defaultValues: { species: 'Rice weevil', level: 5 },
    });
    useController({
      control: form.control,
      name: 'level',
      rules: PEST_ENTRY_RULES.level,
    });
    return form;
  });

  await act(() => result.current.handleSubmit(onSubmit)());

  expect(onSubmit).not.toHaveBeenCalled();
  expect(result.current.getFieldState('level').invalid).toBe(true);
});

test('acceptance check 11: a pest with level 3 is saved', async () => {
  const { syncWorkOrder } = await renderPestEntrySheet();

  await enterText('Species', 'Rice weevil');
  await pressElement('radio', '3 High');
  await pressButton('Save');

  const { pestEntries } = await syncWorkOrder();
  expect(pestEntries).toMatchObject([
    { pointId: POINT.id, species: 'Rice weevil', level: 3 },
  ]);
});

test('acceptance check 12: deleting a point deletes its readings and pests', async () => {
  const { syncWorkOrder } = await renderPointDetail({
    readings: [buildReading({ pointId: POINT.id })],
    pestEntries: [buildPestEntry({ pointId: POINT.id })],
  });

  await pressButton('Delete point');
  await pressButton('Delete');

  expect(await syncWorkOrder()).toMatchObject({
    points: [],
    readings: [],
    pestEntries: [],
  });
});
