import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { memo } from "react";
import { KINDS } from "../../numbers/formatNumber";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/feedback/EmptyState";
import { offerUndo } from "../../ui/feedback/undo";
import { ChoiceField } from "../../ui/fields/ChoiceField";
import { Row } from "../../ui/fields/Field";
import { formOver, useStoredForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result } from "../../ui/fields/Result";
import { TextField } from "../../ui/fields/TextField";
import { Screen } from "../../ui/frame/Screen";
import { ItemBox } from "../../ui/lists/ItemBox";
import { List } from "../../ui/lists/List";
import { Note } from "../../ui/Text";
import { gradeAverage, SCALES } from "./gradeAverage";
import { addCourse, deleteCourse, editCourse, gradeSet } from "./gradeSet";

const LONGEST_NAME = 60;

const asOptions = (values) => values.map((value) => ({ value, label: value }));

const Course = memo(function Course({ course, index, scale }) {
  const form = formOver(course, (patch) => editCourse(course.id, patch));
  const letters = Object.keys(SCALES[scale]);
  const isOnScale = letters.includes(course.grade);
  const grade = {
    ...form.choice(
      "grade",
      asOptions(isOnScale ? letters : [course.grade, ...letters]),
    ),
    error: isOnScale ? undefined : `The ${scale} scale has no ${course.grade}.`,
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
  const scale = useStoredForm(gradeSet).choice(
    "scale",
    asOptions(Object.keys(SCALES)),
  );
  const courses = rows.map((row) => ({
    grade: row.grade,
    credits: formOver(row).number("credits").value,
  }));
  const { average } = gradeAverage({ scale: scale.value, courses });
  const unfinished = courses.findIndex(
    ({ credits, grade }) => !credits || !(grade in SCALES[scale.value]),
  );

  return (
    <Screen title="Grades" bare>
      <List
        spaced
        pinned={
          <Result
            name="average"
            label="Average"
            value={average}
            kind={KINDS.average}
            main
          />
        }
        data={rows}
        initialNumToRender={4}
        renderItem={({ item, index }) => (
          <Course course={item} index={index} scale={scale.value} />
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
          <>
            <Button look="outlined" label="Add course" onPress={addCourse} />
            {unfinished >= 0 && (
              <Note>{`The average waits for course ${unfinished + 1}.`}</Note>
            )}
          </>
        }
      />
    </Screen>
  );
};
