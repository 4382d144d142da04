import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod/v3';
import { Stack } from '@/navigation/Stack';
import { FormScreen } from './FormScreen';
import { TagsField } from './TagsField';
import { TextField } from './TextField';
import { useZodForm } from './useZodForm';

const schema = z.object({ name: z.string().min(3, 'Too short'), species: z.array(z.string()) });
const recordRender = jest.fn();

function ExampleScreen() {
  recordRender();
  const form = useZodForm({
    schema,
    defaultValues: { name: '', species: [] },
    onSubmit: jest.fn(),
  });
  return (
    <FormScreen form={form} title="Example" submitLabel="Save">
      <TextField control={form.control} name="name" label="Name" />
      <TagsField control={form.control} name="species" label="Species" placeholder="" />
    </FormScreen>
  );
}

function renderForm() {
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TripEditor" component={ExampleScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

beforeEach(() => jest.useFakeTimers());

it.each(['Name', 'Species'])('does not render the screen while typing in %s', async (label) => {
  renderForm();
  const field = await screen.findByLabelText(label);
  recordRender.mockClear();

  await userEvent.type(field, 'Snook,');

  expect(recordRender).toHaveBeenCalledTimes(0);
});

it('does not render the screen while correcting an invalid field', async () => {
  renderForm();
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Too short');
  recordRender.mockClear();

  await userEvent.type(screen.getByLabelText('Name'), 'Snook');

  expect(recordRender).toHaveBeenCalledTimes(0);
});
