import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PassportFields, usePassportForm } from '../../components/passports';
import { Button, FormScrollView, StepTitle, Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { useAppDispatch } from '../../store/hooks';
import { passportDraftSaved } from '../../store/passportDrafts.slice';
import type { Offer } from '../../types/api.generated';
import type { Traveller } from './useTravellers';

interface PassportStepProps {
  progress: ReactElement;
  requestId: string;
  offer: Offer;
  traveller: Traveller;
  serverError: unknown;
  onNext: () => void;
}

export function PassportStep({
  progress,
  requestId,
  offer,
  traveller: { index: travellerIndex, rules, draft },
  serverError,
  onNext,
}: PassportStepProps): ReactElement {
  const { t } = useTranslation(['passports', 'common']);
  const { formatDate, formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const form = usePassportForm({
    travellerIndex,
    rules,
    serverError,
    defaultValues: draft,
    onChange: values =>
      dispatch(passportDraftSaved({ requestId, travellerIndex, values })),
  });

  return (
    <FormScrollView
      submitCount={form.formState.submitCount + (serverError ? 1 : 0)}
      footer={
        <View style={styles.footer}>
          <View style={styles.column}>
            <Text variant="headline" isTabular>
              {formatPrice(offer.totalPrice, offer.currency)}
            </Text>
            <Text variant="footnote" color="textMuted" numberOfLines={1}>
              {offer.agencyName}
            </Text>
          </View>
          <Button
            label={t('common:next')}
            onPress={form.handleSubmit(onNext)}
            style={styles.column}
          />
        </View>
      }
    >
      {progress}
      <StepTitle
        stepNumber={travellerIndex + 1}
        title={t(`selection.stepTitle.${rules.ageGroup}`)}
        description={t(`selection.stepDescription.${rules.ageGroup}`, {
          date: formatDate(rules.lastFlightDate),
        })}
      />
      <PassportFields form={form} rules={rules} />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
});
