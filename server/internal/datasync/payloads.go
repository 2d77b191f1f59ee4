package datasync

import "reflect"

// payloadTypeByTable lists the synced tables. The rules match the payload schemas in openapi.yaml.
// A field is a pointer if it is nullable (omitnil), or if it is required although its zero value is valid.
var payloadTypeByTable = map[string]reflect.Type{
	"profiles":          reflect.TypeFor[profile](),
	"daily_targets":     reflect.TypeFor[dailyTargets](),
	"plan_items":        reflect.TypeFor[planItem](),
	"foods":             reflect.TypeFor[food](),
	"food_entries":      reflect.TypeFor[foodEntry](),
	"water_entries":     reflect.TypeFor[waterEntry](),
	"transactions":      reflect.TypeFor[transaction](),
	"categories":        reflect.TypeFor[category](),
	"budgets":           reflect.TypeFor[budget](),
	"recurring_entries": reflect.TypeFor[recurringEntry](),
	"goals":             reflect.TypeFor[goal](),
	"goal_entries":      reflect.TypeFor[goalEntry](),
	"habits":            reflect.TypeFor[habit](),
	"habit_checks":      reflect.TypeFor[habitCheck](),
}

type profile struct {
	Language   string `json:"language"   validate:"required,oneof=de en"`
	Theme      string `json:"theme"      validate:"required,oneof=system light dark"`
	UnitWeight string `json:"unitWeight" validate:"required,oneof=kg lb"`
	UnitVolume string `json:"unitVolume" validate:"required,oneof=ml oz"`
	Currency   string `json:"currency"   validate:"required,len=3,alpha,uppercase"`
}

type dailyTargets struct {
	EffectiveDate  string `json:"effectiveDate"  validate:"required,date"`
	KcalTarget     int    `json:"kcalTarget"     validate:"min=1,max=20000"`
	ProteinTargetG int    `json:"proteinTargetG" validate:"min=1,max=1000"`
	WaterTargetMl  int    `json:"waterTargetMl"  validate:"min=1,max=20000"`
	StepTarget     int    `json:"stepTarget"     validate:"min=1,max=200000"`
}

type planItem struct {
	Date        string  `json:"date"        validate:"required,date"`
	Title       string  `json:"title"       validate:"title"`
	StartTime   *string `json:"startTime"   validate:"omitnil,datetime=15:04,len=5"`
	DurationMin *int    `json:"durationMin" validate:"omitnil,min=1,max=1440"`
	Done        *bool   `json:"done"        validate:"required"`
	SortIndex   *int64  `json:"sortIndex"   validate:"required"`
}

type food struct {
	Name          string   `json:"name"          validate:"title"`
	Brand         *string  `json:"brand"         validate:"omitnil,max=120,text"`
	Barcode       *string  `json:"barcode"       validate:"omitnil,number,barcode_length"`
	KcalPer100    *float64 `json:"kcalPer100"    validate:"required,kcal_per_100"`
	ProteinPer100 *float64 `json:"proteinPer100" validate:"required,grams_per_100"`
	Source        string   `json:"source"        validate:"required,oneof=manual lookup"`
}

type foodEntry struct {
	Date          string   `json:"date"          validate:"required,date"`
	Meal          string   `json:"meal"          validate:"required,oneof=breakfast lunch dinner snack"`
	FoodID        string   `json:"foodId"        validate:"required,id"`
	FoodName      string   `json:"foodName"      validate:"title"`
	KcalPer100    *float64 `json:"kcalPer100"    validate:"required,kcal_per_100"`
	ProteinPer100 *float64 `json:"proteinPer100" validate:"required,grams_per_100"`
	AmountG       float64  `json:"amountG"       validate:"gt=0,max=5000"`
	Kcal          *float64 `json:"kcal"          validate:"required,min=0,max=45000"`
	ProteinG      *float64 `json:"proteinG"      validate:"required,min=0,max=5000"`
	CreatedAt     *int64   `json:"createdAt"     validate:"required,instant"`
	Origin        string   `json:"origin"        validate:"required,oneof=phone watch"`
}

type waterEntry struct {
	Date      string `json:"date"      validate:"required,date"`
	AmountMl  int    `json:"amountMl"  validate:"min=1,max=3000"`
	CreatedAt *int64 `json:"createdAt" validate:"required,instant"`
	Origin    string `json:"origin"    validate:"required,oneof=phone watch"`
}

type transaction struct {
	Date        string  `json:"date"        validate:"required,date"`
	AmountCents int     `json:"amountCents" validate:"cents"`
	Kind        string  `json:"kind"        validate:"required,oneof=income expense"`
	CategoryID  string  `json:"categoryId"  validate:"required,id"`
	Note        *string `json:"note"        validate:"omitnil,max=500,text"`
	RecurringID *string `json:"recurringId" validate:"omitnil,id"`
	Origin      string  `json:"origin"      validate:"required,oneof=phone watch"`
	CreatedAt   *int64  `json:"createdAt"   validate:"required,instant"`
}

type category struct {
	Name     *string `json:"name"     validate:"omitnil,min=1,max=60,text"`
	Kind     string  `json:"kind"     validate:"required,oneof=income expense"`
	Icon     string  `json:"icon"     validate:"min=1,max=40,text"`
	Archived *bool   `json:"archived" validate:"required"`
}

type budget struct {
	CategoryID string  `json:"categoryId" validate:"required,id"`
	Month      *string `json:"month"      validate:"omitnil,datetime=2006-01"`
	LimitCents int     `json:"limitCents" validate:"cents"`
}

type recurringEntry struct {
	AmountCents int     `json:"amountCents" validate:"cents"`
	Kind        string  `json:"kind"        validate:"required,oneof=income expense"`
	CategoryID  string  `json:"categoryId"  validate:"required,id"`
	Note        *string `json:"note"        validate:"omitnil,max=500,text"`
	Interval    string  `json:"interval"    validate:"required,oneof=weekly monthly yearly"`
	StartDate   string  `json:"startDate"   validate:"required,date"`
	EndDate     *string `json:"endDate"     validate:"omitnil,date"`
	NextDue     string  `json:"nextDue"     validate:"required,date"`
	Active      *bool   `json:"active"      validate:"required"`
}

type goal struct {
	Title       string   `json:"title"       validate:"title"`
	Unit        *string  `json:"unit"        validate:"required,max=20,text"`
	StartValue  *float64 `json:"startValue"  validate:"required,goal_value"`
	TargetValue *float64 `json:"targetValue" validate:"required,goal_value,nefield=StartValue"`
	StartDate   string   `json:"startDate"   validate:"required,date"`
	Deadline    *string  `json:"deadline"    validate:"omitnil,date"`
	Status      string   `json:"status"      validate:"required,oneof=active archived"`
}

type goalEntry struct {
	GoalID    string   `json:"goalId"    validate:"required,id"`
	Date      string   `json:"date"      validate:"required,date"`
	Kind      string   `json:"kind"      validate:"required,oneof=absolute delta"`
	Value     *float64 `json:"value"     validate:"required,goal_value"`
	CreatedAt *int64   `json:"createdAt" validate:"required,instant"`
}

type habit struct {
	Title     string          `json:"title"     validate:"title"`
	Schedules []habitSchedule `json:"schedules" validate:"required,min=1,max=1000,dive"`
	Archived  *bool           `json:"archived"  validate:"required"`
}

type habitSchedule struct {
	EffectiveDate string `json:"effectiveDate" validate:"required,date"`
	Weekdays      []int  `json:"weekdays"      validate:"required,min=1,max=7,unique,dive,min=1,max=7"`
}

type habitCheck struct {
	HabitID string `json:"habitId" validate:"required,id"`
	Date    string `json:"date"    validate:"required,date"`
	Done    *bool  `json:"done"    validate:"required"`
}
