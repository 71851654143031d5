.date-picker {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 24px 16px 40px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font: 17px Barlow-SemiBold, IBMPlexSansArabic-SemiBold;
}

.date-picker::backdrop {
  background: rgb(0 0 0 / 45%);
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px 8px;
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
  font-size: 20px;
}

.date-picker input {
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: rgb(128 128 128 / 12%);
  font: inherit;
}

.date-picker button {
  height: 52px;
  border: 1px solid CanvasText;
  border-radius: 26px;
  background: Canvas;
  font: inherit;
}

.date-picker button[type='submit'] {
  background: CanvasText;
  color: Canvas;
}
