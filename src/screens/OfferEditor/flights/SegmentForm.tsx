import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AirportField,
  DateField,
  TimeField,
} from '../../../components/pickers';
import {
  Button,
  FormTextField,
  Notice,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { useErrorMessages } from '../../../libs/errors';
import { spacing } from '../../../libs/theme';
import type { SegmentInput } from '../../../types/api.generated';
import { AirlineField } from './AirlineField';
import type { RequestedLeg } from './segments';
import {
  createSegmentSchema,
  suggestArriveDate,
  type SegmentValues,
} from './segmentValues';

interface SegmentFormProps {
  initialValues: SegmentValues;
  requestedLegs: RequestedLeg[];
  /** What is wrong with the segment as last saved. */
  error?: string;
  onSave: (segment: SegmentInput) => void;
  onRemove?: () => void;
  onChange?: (values: SegmentValues) => void;
}

export function SegmentForm({
  initialValues,
  requestedLegs,
  error,
  onSave,
  onRemove,
  onChange,
}: SegmentFormProps): ReactElement {
  const { t } = useTranslation(['offerEditor', 'trip']);
  const { getFieldMessage } = useErrorMessages();
  const { control, formState, handleSubmit, setValue, subscribe, watch } =
    useForm({
      defaultValues: initialValues,
      resolver: zodResolver(createSegmentSchema(getFieldMessage)),
      shouldFocusError: false,
    });
  const values = watch();
  const requestedDate =
    requestedLegs.find(leg => leg.direction === values.leg)?.date ?? '';

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: state => onChange?.(state.values),
      }),
    [onChange, subscribe],
  );

  function getFieldProps(name: Exclude<keyof SegmentValues, 'leg'>) {
    const options = { shouldValidate: formState.isSubmitted };
    return {
      label: t(`segment.${name}`),
      placeholder: t('segment.choose'),
      value: values[name],
      error: formState.errors[name]?.message,
      style: styles.field,
      onChange(value: string) {
        setValue(
          'arriveDate',
          suggestArriveDate(values, { ...values, [name]: value }),
          options,
        );
        setValue(name, value, options);
      },
    };
  }

  return (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      {requestedLegs.length > 1 && (
        <SegmentedControl
          options={requestedLegs.map(({ direction }) => ({
            value: direction,
            label: t(`trip:leg.${direction}`),
          }))}
          value={values.leg}
          onChange={leg => setValue('leg', leg)}
        />
      )}
      <View style={styles.fields}>
        <View style={styles.row}>
          <AirlineField {...getFieldProps('airline')} />
          <FormTextField
            control={control}
            name="flightNo"
            label={t('segment.flightNo')}
            keyboardType="number-pad"
            returnKeyType="done"
            maxLength={4}
            isLtr
            style={styles.field}
          />
        </View>
        <View style={styles.row}>
          <AirportField {...getFieldProps('from')} isCompact />
          <AirportField {...getFieldProps('to')} isCompact />
        </View>
        <View style={styles.row}>
          <DateField
            {...getFieldProps('departDate')}
            icon={undefined}
            initialDate={requestedDate}
          />
          <DateField
            {...getFieldProps('arriveDate')}
            icon={undefined}
            initialDate={requestedDate}
          />
        </View>
        <View style={styles.row}>
          <TimeField {...getFieldProps('departTime')} initialTime="12:00" />
          <TimeField
            {...getFieldProps('arriveTime')}
            initialTime={values.departTime || '12:00'}
          />
        </View>
        <Text variant="footnote" color="textMuted">
          {t('segment.localTimes')}
        </Text>
      </View>
      <Button label={t('segment.save')} onPress={handleSubmit(onSave)} />
      {onRemove && (
        <Button
          label={t('segment.remove')}
          variant="dangerText"
          size="small"
          onPress={onRemove}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
