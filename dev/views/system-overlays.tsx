import { BowlIcon } from "@/components/atoms/bowl-icon";
import { type ReactElement, useState } from "react";

import { APP_NAMES, CATEGORY_NAMES, DOMAIN_NAMES } from "@/dev/phone/catalog";
import {
  type PickerSheet,
  type SystemPrompt,
  usePhoneState,
} from "@/dev/phone/phone-state";
import { setCallActive, tapNotification } from "@/dev/phone/system";

const PICKER_GROUPS = {
  Apps: APP_NAMES,
  Categories: CATEGORY_NAMES,
  Websites: DOMAIN_NAMES,
};

function PromptDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  onAnswer,
}: SystemPrompt): ReactElement {
  return (
    <div className="layer scrim">
      <div className="prompt" role="alertdialog" aria-label={title}>
        <strong>{title}</strong>
        <p>{message}</p>
        <button onClick={() => onAnswer(false)}>{cancelLabel}</button>
        <button onClick={() => onAnswer(true)}>{confirmLabel}</button>
      </div>
    </div>
  );
}

function PickerDialog({ initialNames, onFinish }: PickerSheet): ReactElement {
  const [names, setNames] = useState(initialNames);

  function toggleName(name: string): void {
    setNames(
      names.includes(name)
        ? names.filter((other) => other !== name)
        : [...names, name],
    );
  }

  return (
    <div className="layer scrim">
      <div className="picker" role="dialog" aria-label="Choose what to lock">
        <div className="picker-bar">
          <button onClick={() => onFinish(null)}>Cancel</button>
          <strong>Choose what to lock</strong>
          <button onClick={() => onFinish(names)}>Done</button>
        </div>
        <div className="picker-groups">
          {Object.entries(PICKER_GROUPS).map(([title, groupNames]) => (
            <fieldset key={title}>
              <legend>{title}</legend>
              {groupNames.map((name) => (
                <label key={name}>
                  <input
                    type="checkbox"
                    checked={names.includes(name)}
                    onChange={() => toggleName(name)}
                  />
                  {name}
                </label>
              ))}
            </fieldset>
          ))}
        </div>
      </div>
    </div>
  );
}

/** Prompts, the picker and banners, drawn over the foreground app. */
export function SystemOverlays(): ReactElement {
  const { foreground, prompt, picker, hasNotification, isOnCall } =
    usePhoneState();
  return (
    <>
      {foreground === "doorsill" && prompt && <PromptDialog {...prompt} />}
      {foreground === "doorsill" && picker && <PickerDialog {...picker} />}
      {hasNotification && (
        <button className="banner" onClick={tapNotification}>
          <span className="app-icon doorsill-icon">
            <BowlIcon />
          </span>
          <span>
            <strong>Sit to unlock</strong> Tap when you are ready.
          </span>
        </button>
      )}
      {isOnCall && (
        <div className="banner">
          <span>
            <strong>Sam</strong> On the phone
          </span>
          <button className="end-call" onClick={() => setCallActive(false)}>
            End call
          </button>
        </div>
      )}
    </>
  );
}
