_version: 2

task_type.pruning:
  en: Pruning
  es: Poda
  pt: Poda
  it: Potatura
  fr: Taille
task_type.spraying:
  en: Spraying
  es: Tratamiento
  pt: Tratamento
  it: Trattamento
  fr: Traitement
task_type.harvest:
  en: Harvest
  es: Vendimia
  pt: Vindima
  it: Vendemmia
  fr: Vendange
task_type.other:
  en: Task
  es: Tarea
  pt: Tarefa
  it: Attività
  fr: Tâche
