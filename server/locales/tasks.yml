_version: 2

task_type.pruning:
  en: Pruning
  es: Poda
task_type.spraying:
  en: Spraying
  es: Tratamiento
task_type.harvest:
  en: Harvest
  es: Vendimia
task_type.other:
  en: Task
  es: Tarea
