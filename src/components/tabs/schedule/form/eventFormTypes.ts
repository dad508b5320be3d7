import type {UseFormReturn} from 'react-hook-form';
import type {
  EventFormOutput,
  EventFormValues,
} from '../../../../../domain/schedule/eventForm';

export interface EventFieldsProps {
  form: UseFormReturn<EventFormValues, unknown, EventFormOutput>;
}
