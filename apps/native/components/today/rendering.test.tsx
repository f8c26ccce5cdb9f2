import * as taskCheckbox from "@/components/tasks/task-checkbox";
import * as list from "@/components/ui/list";
import { seedRoutine } from "@/dev/seed-habits";
import { pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

test("completing and syncing a task re-renders no other row or routine", async () => {
  const renderRow = jest.spyOn(taskCheckbox, "TaskCheckbox");
  const renderRoutineHeader = jest.spyOn(list, "ListRow");
  const device = await createSignedInDevice();
  seedRoutine(device.store, { name: "Slow start", tasks: ["Stretch", "Make the bed"] });
  seedRoutine(device.store, { name: "Wind down", tasks: ["Read", "Journal"] });
  await renderApp(device);
  jest.clearAllMocks();

  await pressControl("checkbox", "Stretch");

  const renderedTitles = new Set([
    ...renderRow.mock.calls.map(([props]) => props.task.title),
    ...renderRoutineHeader.mock.calls.map(([props]) => props.title),
  ]);
  expect(renderedTitles).toEqual(new Set(["Stretch", "Slow start"]));
});
