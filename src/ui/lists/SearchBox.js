import { IconButton } from "../Button";
import { TextField } from "../fields/TextField";
import { X } from "../icons";

const LONGEST_QUERY = 80;

export const SearchBox = ({ query, onChange, ...props }) => (
  <TextField
    limit={LONGEST_QUERY}
    field={{ text: query, onChange }}
    autoCorrect={false}
    autoCapitalize="none"
    inputMode="search"
    after={
      query !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="quiet"
          size={20}
          onPress={() => onChange("")}
        />
      )
    }
    {...props}
  />
);
