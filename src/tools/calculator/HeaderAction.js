import { Button, IconButton } from "../../ui/Button";
import { useColumn } from "../../ui/frame/useColumn";

const ROOM_FOR_WORDS = 280;

/** One of a header's two actions: in words, or as an icon where those would not fit. */
export const HeaderAction = ({ icon, ...props }) => {
  const { width, fontScale } = useColumn();
  return width / fontScale < ROOM_FOR_WORDS ? (
    <IconButton icon={icon} {...props} />
  ) : (
    <Button {...props} />
  );
};
