import {useField} from 'formik';
import TextField from './TextField';

/** Binds a field component to the Formik value `name`. */
export default function FormField({
  name,
  component: Field = TextField,
  ...fieldProps
}) {
  const [{value}, {touched, error}, {setValue, setTouched}] = useField(name);

  function handleSelect(selectedValue) {
    // Only setValue validates: setTouched would validate the previous value.
    setTouched(true, false);
    setValue(selectedValue);
  }

  const changeProps =
    Field === TextField
      ? {onChangeText: text => setValue(text), onBlur: () => setTouched(true)}
      : {onChange: handleSelect};

  return (
    <Field
      value={value}
      error={touched ? error : undefined}
      {...changeProps}
      {...fieldProps}
    />
  );
}
