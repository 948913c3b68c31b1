import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { memo, useRef } from "react";
import { formatDigits, KINDS } from "../../numbers/formatNumber";
import { useDeviceMarks } from "../../numbers/marks";
import { readField } from "../../numbers/reading/readField";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/feedback/EmptyState";
import { offerUndo } from "../../ui/feedback/undo";
import { ChoiceField } from "../../ui/fields/ChoiceField";
import { Row } from "../../ui/fields/Field";
import { chosenOption, useFormOver, useStoredForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result } from "../../ui/fields/Result";
import { TextField } from "../../ui/fields/TextField";
import { Screen } from "../../ui/frame/Screen";
import { ItemBox } from "../../ui/lists/ItemBox";
import { List } from "../../ui/lists/List";
import { gradeAverage, SCALES } from "./gradeAverage";
import { addCourse, deleteCourse, editCourse, gradeSet } from "./gradeSet";

const LONGEST_NAME = 60;

const asOptions = (values) => values.map((value) => ({ value, label: value }));

const Course = memo(function Course({ course, index, scale, scaleName }) {
  const form = useFormOver(course, (patch) => editCourse(course.id, patch));
  const letters = Object.keys(SCALES[scale]);
  const isOnScale = letters.includes(course.grade);
  const grade = {
    ...form.choice(
      "grade",
      asOptions(isOnScale ? letters : [course.grade, ...letters]),
    ),
    error: isOnScale
      ? undefined
      : `The ${scaleName} scale has no ${course.grade}.`,
  };

  return (
    <ItemBox
      title={`Course ${index + 1}`}
      onDelete={() => offerUndo("Deleted", deleteCourse(course, index))}
    >
      <TextField
        label="Name (optional)"
        field={form.text("name")}
        limit={LONGEST_NAME}
      />
      <Row>
        <NumberField label="Credits" field={form.number("credits")} />
        <ChoiceField label="Grade" field={grade} />
      </Row>
    </ItemBox>
  );
});

export const GradesScreen = () => {
  const { rows } = gradeSet.useValue();
  const isLoading = gradeSet.useIsLoading();
  const marks = useDeviceMarks();
  const scale = useStoredForm(gradeSet).choice(
    "scale",
    Object.keys(SCALES).map((value) => ({
      value,
      label: formatDigits(value, marks),
    })),
  );
  const { average, reason } = gradeAverage({
    scale: scale.value,
    courses: rows.map(({ credits, grade }) => ({
      credits: readField(credits, marks).value,
      grade,
    })),
  });

  const list = useRef();
  const isAdding = useRef(false);
  const add = () => {
    isAdding.current = true;
    addCourse();
  };
  // Until the list has grown, there is nowhere to scroll to.
  const revealAdded = (width, height) => {
    if (isAdding.current) list.current.scrollToOffset({ offset: height });
    isAdding.current = false;
  };

  return (
    <Screen title="Grades" bare>
      <List
        ref={list}
        spaced
        onContentSizeChange={revealAdded}
        pinned={
          <Result
            name="average"
            label="Average"
            value={average}
            kind={KINDS.average}
            reason={reason}
            main
          />
        }
        data={rows}
        initialNumToRender={4}
        renderItem={({ item, index }) => (
          <Course
            course={item}
            index={index}
            scale={scale.value}
            scaleName={chosenOption(scale).label}
          />
        )}
        ListHeaderComponent={<ChoiceField label="Scale" field={scale} />}
        ListEmptyComponent={
          isLoading ? null : (
            <EmptyState
              icon={GraduationCap}
              message="Add your courses to see their average."
            />
          )
        }
        ListFooterComponent={
          <Button look="outlined" label="Add course" onPress={add} />
        }
      />
    </Screen>
  );
};
