html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars nor focus outlines around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

.artwork-definitions {
  position: absolute;
  width: 0;
  height: 0;
  overflow: hidden;
}
