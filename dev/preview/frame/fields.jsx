export function Card({ title, children }) {
  return (
    <section className="preview-card">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** Each option is a string, or `{ value, label }`. */
export function Select({ label, value, options, onChange }) {
  const items = options.map((option) => (option.label ? option : { value: option, label: option }));

  return (
    <label className="preview-row">
      {label}
      <select value={value} onChange={({ target }) => onChange(items[target.selectedIndex].value)}>
        {items.map((item) => (
          <option key={item.value} value={item.value}>
            {item.label}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Checkbox({ label, isChecked, onChange }) {
  return (
    <label className="preview-row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
