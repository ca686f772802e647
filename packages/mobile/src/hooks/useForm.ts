// Joins Formik, a zod schema and the server's refusals.
import { useFormik, type FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { describeError } from '../i18n/describeError';
import { convertToApiError, type ApiErrorCode } from '../services/api';
import { useToast } from './useToast';

type FieldName<Values> = keyof Values & string;

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output>;
  /** The text shown beside each field that `schema` rejects. */
  errorMessages: Partial<Record<FieldName<NoInfer<Values>>, string>>;
  /** Refusals that are shown beside a field. Any other failure is a toast. */
  fieldByErrorCode?: Partial<Record<ApiErrorCode, FieldName<NoInfer<Values>>>>;
  /** Receives the parsed values. `isSubmitting` is true until it settles. */
  onSubmit: (output: Output) => unknown;
}

export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  errorMessages,
  fieldByErrorCode,
  onSubmit,
}: FormOptions<Values, Output>) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();

  function validateValues(values: Values) {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return Object.fromEntries(
      issues.map(({ path }) => {
        const name = path[0] as FieldName<Values>;
        return [name, errorMessages[name] ?? t('common.invalidField')];
      })
    );
  }

  const formik = useFormik({
    initialValues,
    validate: validateValues,
    // Validating on blur would clear a refusal before the rider changes anything.
    validateOnBlur: false,
    onSubmit: async (values, helpers) => {
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const name = fieldByErrorCode?.[convertToApiError(error).code];
        if (name) helpers.setFieldError(name, describeError(t, error).title);
        else showErrorToast(error);
      }
    },
  });

  function getError(name: FieldName<Values>): string | undefined {
    const { touched, error } = formik.getFieldMeta(name);
    return touched ? error : undefined;
  }

  function setValue<Name extends FieldName<Values>>(
    name: Name,
    value: Values[Name]
  ) {
    void formik.setFieldValue(name, value);
  }

  /** Returns the props that bind a TextField to `name`. */
  function getInputProps(name: FieldName<Values>) {
    const value = String(formik.values[name]);
    return {
      value,
      error: getError(name),
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      onBlur: () => {
        if (value !== '') void formik.setFieldTouched(name);
      },
    };
  }

  function submitForm() {
    if (formik.isSubmitting) return;
    Keyboard.dismiss();
    void formik.submitForm();
  }

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    hasUnsavedInput: formik.dirty && !formik.isSubmitting,
    getError,
    getInputProps,
    setValue,
    submitForm,
  };
}
