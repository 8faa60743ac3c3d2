import { CircleAlert } from 'lucide-react';
import {
  type ComponentProps,
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useId,
} from 'react';
import {
  type FieldError as ValidationError,
  get,
  useFormContext,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../core/api.ts';
import { describeError, describeProblem } from '../i18n/describe-error.ts';

/** The failure of a form's last request. The field that it names shows it. */
export const RequestErrorContext = createContext<unknown>(null);

/** Returns the message of the validation or request error in one of the fields `names`. */
function useFieldError(names: readonly string[]): string | undefined {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const requestError = use(RequestErrorContext);
  const validationError = names
    .map((name): ValidationError | undefined => get(errors, name))
    .find(Boolean);
  if (validationError) return describeProblem(t, (validationError.root ?? validationError).type);

  const rejectedPath = requestError instanceof ApiError ? `${requestError.field}.` : '';
  const isRejected = names.some((name) => rejectedPath.startsWith(`${name}.`));
  return isRejected ? describeError(t, requestError) : undefined;
}

function FieldNote(props: { id: string; error?: string; hint?: string }): ReactNode {
  const { id, error, hint } = props;
  if (error) {
    return (
      <p id={id} className="field-error" role="alert">
        <CircleAlert /> {error}
      </p>
    );
  }
  return (
    hint && (
      <p id={id} className="caption">
        {hint}
      </p>
    )
  );
}

interface FieldProps {
  readonly name: string;
  readonly label: string;
  readonly hint?: string;
}

interface ControlProps {
  readonly id: string;
  readonly 'aria-invalid': boolean;
  readonly 'aria-describedby': string;
}

function Field({
  name,
  label,
  hint,
  renderControl,
}: FieldProps & { readonly renderControl: (props: ControlProps) => ReactElement }): ReactElement {
  const id = useId();
  const noteId = useId();
  const error = useFieldError([name]);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {renderControl({ id, 'aria-invalid': Boolean(error), 'aria-describedby': noteId })}
      <FieldNote id={noteId} error={error} hint={hint} />
    </div>
  );
}

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactElement {
  const { register } = useFormContext();
  return (
    <Field
      {...{ name, label, hint }}
      renderControl={(props) => (
        <input autoComplete="off" {...props} {...inputProps} {...register(name)} />
      )}
    />
  );
}

export function TextAreaField({
  lang,
  ...fieldProps
}: FieldProps & { readonly lang?: string }): ReactElement {
  const { register } = useFormContext();
  return (
    <Field
      {...fieldProps}
      renderControl={(props) => <textarea lang={lang} {...props} {...register(fieldProps.name)} />}
    />
  );
}

interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

interface ChoiceProps<Value> {
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>): ReactElement {
  return (
    <Field
      {...fieldProps}
      renderControl={(props) => (
        <select
          {...props}
          value={options.findIndex((option) => option.value === value)}
          onChange={({ target }) => {
            const option = options[target.selectedIndex];
            if (option) onChange(option.value);
          }}
        >
          {options.map((option, index) => (
            <option key={index} value={index}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    />
  );
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { readonly label: string }): ReactElement {
  const groupName = useId();
  return (
    <div className="segments" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <label key={option.value}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}

interface FieldGroupProps {
  /** The fields whose errors the group shows. */
  readonly names: readonly string[];
  readonly label: string;
  readonly hint?: string;
}

export function FieldGroup({
  names,
  label,
  hint,
  children,
}: PropsWithChildren<FieldGroupProps>): ReactElement {
  const noteId = useId();
  return (
    <fieldset className="field" aria-describedby={noteId}>
      <legend>{label}</legend>
      {children}
      <FieldNote id={noteId} error={useFieldError(names)} hint={hint} />
    </fieldset>
  );
}

/** A date and time in the city's zone. `max` limits the year to the four digits that can be parsed. */
export function TimeField(props: FieldProps): ReactElement {
  return <TextField {...props} type="datetime-local" max="2999-12-31T23:59" />;
}

/** Shows the error of draft fields `names`, whose controls have other names in the form. */
export function FieldError({ names }: Pick<FieldGroupProps, 'names'>): ReactElement {
  return <FieldNote id={useId()} error={useFieldError(names)} />;
}
