/* On phones, a multiline TextInput starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
