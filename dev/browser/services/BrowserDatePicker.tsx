import moment from 'moment';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DatePickerProps } from '../../../src/services/datePicker.service';
import './BrowserDatePicker.css';

const INPUTS_BY_MODE = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE },
  time: { type: 'time', format: moment.HTML5_FMT.TIME },
};

export function BrowserDatePicker({
  isOpen,
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  const { type, format } = INPUTS_BY_MODE[mode];
  const formatInput = (date?: Date) =>
    date && moment(date).locale('en').format(format);
  const confirmInput = (form: FormData) =>
    onConfirm(moment(String(form.get('value')), format, 'en').toDate());

  return createPortal(
    <dialog
      ref={dialog => dialog?.showModal()}
      className="date-picker"
      style={{ colorScheme }}
      onCancel={onCancel}
    >
      <form action={confirmInput}>
        <label>
          {title}
          <input
            name="value"
            type={type}
            defaultValue={formatInput(value)}
            min={formatInput(minimumDate)}
            max={formatInput(maximumDate)}
            required
          />
        </label>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>,
    document.body,
  );
}
