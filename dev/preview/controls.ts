function appendControl(element: HTMLElement): void {
  document.getElementById("controls")?.append(element);
}

/** Adds a checkbox beside the app. Its state survives a reload, and is passed to `onChange` at once. */
export function addToggleControl(label: string, onChange: (isChecked: boolean) => void): void {
  const checkbox = document.createElement("input");
  checkbox.type = "checkbox";
  checkbox.checked = localStorage.getItem(label) === "true";
  checkbox.onchange = (): void => {
    localStorage.setItem(label, String(checkbox.checked));
    onChange(checkbox.checked);
  };
  const labelElement = document.createElement("label");
  labelElement.append(checkbox, ` ${label}`);
  appendControl(labelElement);
  onChange(checkbox.checked);
}

export function addButtonControl(label: string, onClick: () => void): void {
  const button = document.createElement("button");
  button.textContent = label;
  button.onclick = onClick;
  appendControl(button);
}
