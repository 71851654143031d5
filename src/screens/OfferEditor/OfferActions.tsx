import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '../../components/data';
import { Notice, Sheet, useSheet } from '../../components/ui';
import { spacing } from '../../libs/theme';
import type { MarketItemDetail } from '../../types/api.generated';
import { TravellerPreview } from './TravellerPreview';
import type { OfferFormMethods } from './useOfferForm';
import type { ValidOffer } from './useOfferResolver';
import { useSendOffer } from './useSendOffer';

interface OfferActionsProps {
  form: OfferFormMethods;
  detail: MarketItemDetail;
  onSent: () => void;
}

export function OfferActions({
  form,
  detail,
  onSent,
}: OfferActionsProps): ReactElement {
  const { t } = useTranslation('offerEditor');
  const sendOffer = useSendOffer(form, detail, onSent);
  const previewSheet = useSheet();
  const [previewedTerms, setPreviewedTerms] = useState<ValidOffer>();
  const { errors, isSubmitting } = form.formState;

  const openPreview = form.handleSubmit(terms => {
    setPreviewedTerms(terms);
    previewSheet.open();
  });

  return (
    <>
      {errors.root?.message ? (
        <Notice tone="danger" message={errors.root.message} />
      ) : null}
      <View style={styles.buttons}>
        <SubmitButton
          label={t('preview.action')}
          variant="outline"
          onPress={openPreview}
        />
        <SubmitButton
          label={t(detail.liveOffer ? 'revise' : 'submit')}
          isLoading={isSubmitting}
          onPress={sendOffer}
          style={styles.sendButton}
        />
      </View>
      <Sheet
        isOpen={previewSheet.isOpen}
        onClose={previewSheet.close}
        title={t('preview.title')}
      >
        {previewedTerms && (
          <TravellerPreview item={detail.item} terms={previewedTerms} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  sendButton: { flex: 1 },
});
