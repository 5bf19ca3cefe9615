import { useState, type KeyboardEvent, type ReactNode } from 'react';

interface TitleInputProps {
  initialTitle: string;
  label: string;
  placeholder: string;
  onChange: (title: string) => void;
  onSubmit: () => void;
}

/** One line of text that wraps. It is in the WebView so that it scrolls with the content. */
export function TitleInput({
  initialTitle,
  label,
  placeholder,
  onChange,
  onSubmit,
}: TitleInputProps): ReactNode {
  const [title, setTitle] = useState(initialTitle);

  function handleChange(text: string) {
    const singleLineText = text.replace(/[\r\n]+/g, ' ');
    setTitle(singleLineText);
    onChange(singleLineText);
  }

  function handleKeyDown(event: KeyboardEvent) {
    // During composition, Enter confirms the input method's candidate.
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <div className="title" data-text={title}>
      <textarea
        aria-label={label}
        placeholder={placeholder}
        rows={1}
        enterKeyHint="next"
        autoFocus={initialTitle === ''}
        value={title}
        onChange={(event) => handleChange(event.target.value)}
        onKeyDown={handleKeyDown}
      />
    </div>
  );
}
