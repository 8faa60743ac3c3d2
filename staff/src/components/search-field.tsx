import { useCombobox } from 'downshift';
import { Search } from 'lucide-react';
import type { ReactElement } from 'react';

export interface SearchOption {
  readonly id: string;
  readonly name: string;
  readonly detail?: string | null;
}

interface SearchFieldProps<Option> {
  readonly label: string;
  readonly query: string;
  readonly options: Option[];
  /** Shown in place of an empty list of `options`. */
  readonly emptyMessage: string;
  readonly onQueryChange: (query: string) => void;
  readonly onSelect: (option: Option) => void;
}

/** A combobox that empties itself after each selection. */
export function SearchField<Option extends SearchOption>(
  props: SearchFieldProps<Option>,
): ReactElement {
  const { label, query, options, emptyMessage, onQueryChange, onSelect } = props;
  const { isOpen, highlightedIndex, getInputProps, getMenuProps, getItemProps } = useCombobox({
    items: options,
    inputValue: query,
    selectedItem: null,
    defaultHighlightedIndex: 0,
    itemToString: () => '',
    stateReducer: (_state, { type, changes }) =>
      type === useCombobox.stateChangeTypes.InputBlur
        ? { ...changes, selectedItem: null }
        : changes,
    onSelectedItemChange: ({ selectedItem }) => {
      if (!selectedItem) return;
      onQueryChange('');
      onSelect(selectedItem);
    },
  });
  const isListVisible = isOpen && options.length > 0;
  return (
    <div className="search">
      <Search />
      <input
        {...getInputProps({
          'aria-label': label,
          placeholder: label,
          onChange: ({ currentTarget }) => onQueryChange(currentTarget.value),
        })}
      />
      <ul
        className="search-results"
        hidden={!isListVisible}
        {...getMenuProps({ 'aria-label': label })}
      >
        {options.map((option, index) => (
          <li
            key={option.id}
            data-highlighted={index === highlightedIndex}
            {...getItemProps({ item: option, index })}
          >
            <strong>{option.name}</strong> <span className="caption">{option.detail}</span>
          </li>
        ))}
      </ul>
      {isOpen && !isListVisible && query.trim() !== '' && (
        <p className="search-results caption" role="status">
          {emptyMessage}
        </p>
      )}
    </div>
  );
}
