// Where the user is in History, kept while they go to the calculator and back.
import { create } from "zustand";
import { onDataCleared } from "../../../state/storage";

export const useQuery = create(() => "");

/** The `entries` that the list showed, and how far down, `y`, it was scrolled. */
let place;

export const getPlace = () => place;

export const keepPlace = (next) => void (place = next);

export const getQuery = useQuery.getState;

export const setQuery = (query) => useQuery.setState(query, true);

export const dropBookmark = () => {
  keepPlace(undefined);
  setQuery("");
};

onDataCleared(dropBookmark);
