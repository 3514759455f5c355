import {
  type FormEvent,
  type ReactElement,
  type ReactNode,
  useState,
} from "react";

/** A line of controls that wraps. */
export function ControlRow({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="row">
      {label && <span className="row-label">{label}</span>}
      {children}
    </div>
  );
}

interface ActionButtonProps {
  label: string;
  onClick: () => unknown;
  isDisabled?: boolean;
}

/** Is disabled while its action runs, and shows why the action failed. */
export function ActionButton({
  label,
  onClick,
  isDisabled,
}: ActionButtonProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState("");

  async function handleClick(): Promise<void> {
    setIsRunning(true);
    try {
      await onClick();
      setErrorMessage("");
    } catch (error) {
      setErrorMessage(String(error));
    } finally {
      setIsRunning(false);
    }
  }

  return (
    <>
      <button disabled={isDisabled || isRunning} onClick={handleClick}>
        {label}
      </button>
      {errorMessage && (
        <p role="alert" className="error">
          {errorMessage}
        </p>
      )}
    </>
  );
}

interface ChoiceProps<Value> {
  label?: string;
  /** Pairs of a value and its label. */
  options: readonly (readonly [Value, string])[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ControlRow label={label}>
      <div className="choice" role="group" aria-label={label}>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </ControlRow>
  );
}

export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}): ReactElement {
  return (
    <label className="toggle">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface TextActionProps {
  label: string;
  placeholder: string;
  onSubmit: (text: string) => void;
}

/** A text field with its button. */
export function TextAction({
  label,
  placeholder,
  onSubmit,
}: TextActionProps): ReactElement {
  const [text, setText] = useState("");

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    onSubmit(text.trim());
  }

  return (
    <form className="row" onSubmit={handleSubmit}>
      <input
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button disabled={text.trim() === ""}>{label}</button>
    </form>
  );
}

/** Something that the device shows: an alarm, a notification or a mail. */
export function Item({
  title,
  text,
  isHighlighted,
  children,
}: {
  title: string;
  text?: string;
  isHighlighted?: boolean;
  children?: ReactNode;
}): ReactElement {
  return (
    <div className={isHighlighted ? "item highlighted" : "item"}>
      <strong>{title}</strong>
      {text && <span>{text}</span>}
      {children}
    </div>
  );
}

export function Note({ children }: { children: ReactNode }): ReactElement {
  return <p className="note">{children}</p>;
}
